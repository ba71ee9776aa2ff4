import { defineStrings } from './strings';

export const importStrings = defineStrings({
  fromFile: { zh: '选择文件', en: 'From a file' },
  fromText: { zh: '粘贴文本', en: 'Paste text' },
  chooseFile: { zh: '选择文件', en: 'Choose a file' },
  limits: {
    zh: '不超过 {{megabytes}} MB、{{rowCount}} 行',
    en: 'Up to {{megabytes}} MB and {{rowCount}} rows',
  },
  uploading: { zh: '正在上传 {{percent}}%', en: 'Uploading, {{percent}}%' },
  reading: { zh: '正在读取…', en: 'Reading…' },
  preview: { zh: '预览', en: 'Preview' },
  placeKind: { zh: '网点类型', en: 'Kind of place' },
  placeKindHint: { zh: '用于未注明类型的行', en: 'For rows that do not give one' },
  templates: { zh: '空白模板', en: 'Blank templates' },
  xlsx: { zh: 'Excel 表格', en: 'Excel workbook' },
  csv: { zh: 'CSV 文件', en: 'CSV file' },

  previewTitle: { zh: '导入预览', en: 'Import preview' },
  pastedText: { zh: '粘贴的文本', en: 'Pasted text' },
  nothingSaved: { zh: '尚未保存任何内容', en: 'Nothing is saved yet' },
  change: { zh: '更换', en: 'Change' },
  added: { zh: '将新增', en: 'New' },
  outdated: { zh: '存草稿', en: 'Drafts' },
  duplicate: { zh: '重复', en: 'Repeats' },
  refused: { zh: '无法导入', en: 'Refused' },
  note: { zh: '提示', en: 'Notes' },
  line: { zh: '第 {{line}} 行', en: 'Line {{line}}' },
  paragraph: { zh: '第 {{line}} 段', en: 'Paragraph {{line}}' },
  item: { zh: '第 {{line}} 项', en: 'Item {{line}}' },
  answer: { zh: '答案', en: 'Answer' },
  noEntriesTitle: { zh: '这一类没有内容', en: 'Nothing here' },
  noEntriesMessage: {
    zh: '点按上方的数字查看其他结果。',
    en: 'Tap a count above to see the others.',
  },
  next: { zh: '下一步', en: 'Next' },
  nothingToImport: { zh: '没有可导入的内容', en: 'Nothing new to import' },

  defaultsHeading: { zh: '文件中未注明的内容', en: 'What the file does not say' },
  datumHelp: {
    zh: '请选择坐标取自哪种地图。选错会使位置偏移数百米。',
    en: 'Choose the map that the coordinates came from. The wrong one moves each pin by hundreds of metres.',
  },
  saving: { zh: '正在导入', en: 'Importing' },
  savingProgress: {
    zh: '{{processedCount}} / {{totalCount}}',
    en: '{{processedCount}} of {{totalCount}}',
  },
  duplicateHelp: { zh: '已有的内容保持不变。', en: 'What was already there is unchanged.' },
  outdatedHelp: {
    zh: '依据旧规的题目已存为草稿，修改并发布后学员才能看到。',
    en: 'Questions on outdated rules are in Drafts. Candidates see them once you correct and publish them.',
  },
  refusedHelp: {
    zh: '改好无法导入的内容后，可再次导入整个文件，已导入的不会重复。',
    en: 'Fix what was refused and import the whole file again. Nothing is added twice.',
  },
  importAnother: { zh: '继续导入', en: 'Import more' },

  exportTitle: { zh: '导出题目', en: 'Export questions' },
  exportHeading: { zh: '导出题库', en: 'A copy of the bank' },
  exportHelp: {
    zh: '包含已发布的题目和草稿，带答案、解析和英文，可原样导入。',
    en: 'Published questions and drafts, with answers, explanations and English. The file imports back unchanged.',
  },
  chapter: { zh: '章节', en: 'Chapter' },
  category: { zh: '执照类别', en: 'Licence category' },
  format: { zh: '格式', en: 'Format' },
  export: { zh: '导出并分享', en: 'Export and share' },
});

export const importKindStrings = {
  questions: defineStrings({
    title: { zh: '导入题目', en: 'Import questions' },
    heading: { zh: '导入现有题库', en: 'Bring in a question bank' },
    help: {
      zh: '表格、讲义或试卷均可，支持单选、多选和判断题。保存前会先预览。',
      en: 'A spreadsheet, handout or paper with single-choice, multiple-choice and true/false questions. You see a preview before anything is saved.',
    },
    textLabel: { zh: '题目文本', en: 'Questions' },
    textHint: { zh: '也可以粘贴带表头的表格', en: 'Spreadsheet rows with their header work too' },
    textExample: {
      zh: '1. 题干\nA. 选项\nB. 选项\nC. 选项\n答案：B\n解析：选填',
      en: '1. Question\nA. Option\nB. Option\nC. Option\nAnswer: B\nExplanation: optional',
    },
    missingCount: {
      zh: '用于 {{count}} 道未注明的题目',
      en: 'For {{count}} questions that have none',
      enSingular: 'For 1 question that has none',
    },
    commit: {
      zh: '导入 {{count}} 道题',
      en: 'Import {{count}} questions',
      enSingular: 'Import 1 question',
    },
    saved: {
      zh: '已导入 {{count}} 道题',
      en: '{{count}} questions imported',
      enSingular: '1 question imported',
    },
    savedHelp: {
      zh: '学员的题库将在下次更新时同步。',
      en: 'Phones get them with their next bank update.',
    },
  }),
  places: defineStrings({
    title: { zh: '导入网点', en: 'Import places' },
    heading: { zh: '导入网点名录', en: 'Bring in a directory' },
    help: {
      zh: '每行一个经销商、维修点或培训机构，须有名称、电话、城市、地址和经纬度。保存前会先预览。',
      en: 'One dealer, repair shop or school a row, with its name, phone, city, address and coordinates. You see a preview before anything is saved.',
    },
    textLabel: { zh: '表格内容', en: 'Rows' },
    textHint: {
      zh: '从表格中连同表头一起复制',
      en: 'Copy them from a spreadsheet, with the header',
    },
    textExample: {
      zh: '名称,电话,城市,地址,纬度,经度',
      en: 'Name,Phone,City,Address,Latitude,Longitude',
    },
    missingCount: {
      zh: '用于 {{count}} 个未注明的网点',
      en: 'For {{count}} places that have none',
      enSingular: 'For 1 place that has none',
    },
    commit: {
      zh: '导入 {{count}} 个网点',
      en: 'Import {{count}} places',
      enSingular: 'Import 1 place',
    },
    saved: {
      zh: '已导入 {{count}} 个网点',
      en: '{{count}} places imported',
      enSingular: '1 place imported',
    },
    savedHelp: { zh: '现在即可在名录中查到。', en: 'They are in the directory now.' },
  }),
};
