import { Refusal } from '../common/refusal';
import { MAX_FILE_MEGABYTES, MAX_RECORD_COUNT, MAX_UNPACKED_MEGABYTES } from './limits';

export const importRefusals = {
  missingFile: () =>
    new Refusal(400, 'missing_file', {
      zh: '请以 multipart/form-data 上传一个文件',
      en: 'Send one file as multipart/form-data',
    }),
  tooManyBytes: () =>
    new Refusal(413, 'file_too_large', {
      zh: `文件超过 ${MAX_FILE_MEGABYTES} MB，请拆分后导入`,
      en: `The file is over ${MAX_FILE_MEGABYTES} MB. Split it and import each part`,
    }),
  tooManyUnpackedBytes: () =>
    new Refusal(413, 'unpacked_file_too_large', {
      zh: `文件解压后超过 ${MAX_UNPACKED_MEGABYTES} MB，请拆分后导入`,
      en: `The file unpacks to over ${MAX_UNPACKED_MEGABYTES} MB. Split it and import each part`,
    }),
  tooManyRows: () =>
    new Refusal(413, 'too_many_rows', {
      zh: `文件超过 ${MAX_RECORD_COUNT} 行，请拆分后导入`,
      en: `The file has over ${MAX_RECORD_COUNT} rows. Split it and import each part`,
    }),
  tooComplex: () =>
    new Refusal(413, 'file_too_complex', {
      zh: '读取该文件所需的时间或内存过多，请拆分或另存为 CSV',
      en: 'Reading the file takes too much time or memory. Split it, or save it as CSV',
    }),
  unsupportedFormat: (formats: string) =>
    new Refusal(400, 'unsupported_format', {
      zh: `不支持这种文件，请另存为以下格式之一：${formats}`,
      en: `This kind of file is not supported. Save it as one of: ${formats}`,
    }),
  unreadableFile: (cause: string) =>
    new Refusal(400, 'unreadable_file', {
      zh: `无法读取文件，它可能已损坏或设有密码（${cause}）`,
      en: `The file cannot be read. It may be damaged or have a password (${cause})`,
    }),
  invalidJson: (cause: string) =>
    new Refusal(400, 'invalid_json', {
      zh: `JSON 语法有误：${cause}`,
      en: `The JSON is not valid: ${cause}`,
    }),
  unclosedQuote: (line: number) =>
    new Refusal(400, 'unclosed_quote', {
      zh: `第 ${line} 行的引号没有闭合`,
      en: `A quotation mark on line ${line} is never closed`,
    }),
  noQuestions: () =>
    new Refusal(400, 'no_questions', {
      zh: '没有找到题目。表格需要“题干”“选项A”“答案”等表头；文本需要题干、选项和答案',
      en: 'No questions were found. A table needs headers such as Question, Option A and Answer. Text needs a question, its options and its answer',
    }),
  noPlaces: () =>
    new Refusal(400, 'no_places', {
      zh: '没有找到网点。表格需要“名称”“电话”“地址”“城市”“纬度”“经度”表头，每行一个网点',
      en: 'No places were found. The table needs the headers Name, Phone, Address, City, Latitude and Longitude, and one place a row',
    }),
  importRunning: () =>
    new Refusal(409, 'import_running', {
      zh: '有一项导入正在进行，请稍后再试',
      en: 'An import is running. Try again in a moment',
    }),
  previewExpired: () =>
    new Refusal(404, 'preview_expired', {
      zh: '预览已过期，请重新选择文件',
      en: 'This preview has expired. Choose the file again',
    }),
};
