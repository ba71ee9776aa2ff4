import type { LocalizedText } from '../common/language';

export const SCENARIOS = [
  'aerial_photography',
  'fpv_racing',
  'film',
  'surveying_mapping',
  'security_monitoring',
  'powerline_inspection',
  'agri_forestry_spraying',
  'logistics',
  'emergency_firefighting',
  'research_education',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

export const SCENARIO_NAMES: Record<Scenario, LocalizedText> = {
  aerial_photography: { zh: '日常航拍', en: 'Photography' },
  fpv_racing: { zh: '穿越竞速', en: 'FPV racing' },
  film: { zh: '影视制作', en: 'Film' },
  surveying_mapping: { zh: '测绘建模', en: 'Surveying' },
  security_monitoring: { zh: '安防监控', en: 'Security' },
  powerline_inspection: { zh: '电力巡检', en: 'Power lines' },
  agri_forestry_spraying: { zh: '农林植保', en: 'Spraying' },
  logistics: { zh: '物流运输', en: 'Logistics' },
  emergency_firefighting: { zh: '应急消防', en: 'Firefighting' },
  research_education: { zh: '科研教育', en: 'Education' },
};
