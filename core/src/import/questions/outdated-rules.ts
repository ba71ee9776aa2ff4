import type { LocalizedText } from '../../common/language';

/** The patterns run on NFKC text without spaces, in which Ⅲ is III. */
export interface OutdatedRule {
  id: string;
  /** Each must match what the question asserts: its stem, "→", and its true options. */
  patterns: RegExp[];
  /** A current rule that uses the same words. */
  exception?: RegExp;
  /** The old terms make a statement outdated even when its answer is "false". */
  isTerminology?: boolean;
  currentRule: LocalizedText;
}

const DRONE_PATTERN = /无人机|无人驾驶|空机/;
const ROMAN_CLASS_PATTERN = /(?<![A-Za-z])(I{1,3}|IV|VI{0,2}|XI{1,2})(类|级别?无人机|无人机)/;

export const OUTDATED_RULES: OutdatedRule[] = [
  {
    id: 'weight-classes',
    patterns: [
      DRONE_PATTERN,
      /[微轻小大]型/,
      /(?<![\d.])(116|5,?700)(kg|千克|公斤)|微型[^轻小]*(?<![\d.])7(kg|千克|公斤)|(?<![\d.])[1-7](kg|千克|公斤)[^→]*→微型/i,
    ],
    currentRule: {
      zh: '微型空机重量小于 0.25 千克；轻型空机不超过 4 千克且最大起飞重量不超过 7 千克；小型分别不超过 15 和 25 千克；中型最大起飞重量不超过 150 千克，再往上为大型（《条例》第 62 条）。',
      en: 'micro is under 0.25 kg empty; light is up to 4 kg empty and 7 kg at take-off; small is up to 15 and 25 kg; medium is up to 150 kg at take-off; large is above that (Regulation art. 62).',
    },
  },
  {
    id: 'geofence-classes',
    patterns: [/围栏/, ROMAN_CLASS_PATTERN],
    isTerminology: true,
    currentRule: {
      zh: '电子围栏的要求按微、轻、小、中、大型规定，不再使用罗马数字分类（CCAR-92.613）。',
      en: 'geofence duties go by the named classes, not by Roman numerals (CCAR-92.613).',
    },
  },
  {
    id: 'roman-classes',
    patterns: [DRONE_PATTERN, ROMAN_CLASS_PATTERN],
    isTerminology: true,
    currentRule: {
      zh: '无人机分为微型、轻型、小型、中型、大型五类（《条例》第 62 条）。',
      en: 'the five classes are micro, light, small, medium and large (Regulation art. 62).',
    },
  },
  {
    id: 'aopa-certificate',
    patterns: [/AOPA|拥有者及驾驶员协会/i, /合格证|执照|证照/, /颁发|签发|发放|核发|发证/],
    currentRule: {
      zh: '法定的操控员执照由民航局颁发（《条例》第 16 条）。',
      en: 'CAAC issues the licence that the law requires (Regulation art. 16).',
    },
  },
  {
    id: 'licence-validity',
    patterns: [/(执照|合格证).*有效期/, /(?<!\d)[2两二]年|24个(日历)?月/],
    exception: /运营|体检|[6六]年/,
    currentRule: {
      zh: '执照有效期 6 年，每 24 个月须通过一次检查（CCAR-92.61、92.81）。',
      en: 'a licence lasts 6 years, with a check every 24 months (CCAR-92.61, 92.81).',
    },
  },
  {
    id: 'criminal-record',
    patterns: [/犯罪|刑事/, /申请|执照|合格证/, /(?<!\d)[3三]年/],
    exception: /[5五]年/,
    currentRule: {
      zh: '近 5 年内不得有因所列故意犯罪受刑事处罚的记录（《条例》第 16 条）。',
      en: 'the period is 5 years, for the listed deliberate crimes (Regulation art. 16).',
    },
  },
  {
    id: 'licence-levels',
    patterns: [
      /无人机|无人驾驶|视距/,
      /视距内?(等级)?驾驶员|(驾驶员|机长)(合格证|执照|等级)的?申请人|(等级|级别|分为).*驾驶员.*机长/,
    ],
    currentRule: {
      zh: '持照人称操控员，执照上签注等级；机长是机组中的职责（CCAR-92.53、92.95）。',
      en: 'a licence holder is a remote pilot (操控员) with ratings, and 机长 is a crew role (CCAR-92.53, 92.95).',
    },
  },
  {
    id: 'registration-threshold',
    patterns: [
      /登记|实名/,
      /(250(g|克)|0\.25(kg|千克|公斤)).{0,6}以上|(大于|超过|达到|≥|→)(等于|或等于)?(250(g|克)|0\.25(kg|千克|公斤))/i,
    ],
    exception: /所有|不论|无论/,
    currentRule: {
      zh: '所有民用无人机不论重量都须实名登记（《条例》第 10 条）。',
      en: 'every civil drone must be registered, whatever it weighs (Regulation art. 10).',
    },
  },
  {
    id: 'application-deadline',
    patterns: [/申请|飞行计划/, /前[1一][日天]/, /15(时|点|:00)|下午[3三][时点]/],
    exception: /12(时|点|:00)/,
    currentRule: {
      zh: '无人机飞行活动申请应在拟飞行前 1 日 12 时前提出（《条例》第 26 条）。',
      en: 'apply for a drone flight by 12:00 on the day before (Regulation art. 26).',
    },
  },
  {
    id: 'urgent-application',
    patterns: [/紧急|抢险|救灾/, /申请/, /(?<![\d.])[1一]个?(小时|h)|60分钟/],
    exception: /30分钟/,
    currentRule: {
      zh: '无人机执行紧急任务，应在计划起飞 30 分钟前申请（《条例》第 29 条）。',
      en: 'apply for an urgent drone mission 30 minutes before take-off (Regulation art. 29).',
    },
  },
  {
    id: 'airspace-classes',
    patterns: [
      /空域/,
      /监视空域|报告空域|管制、监视|A、?B、?C[、和]?D(?![、和]?E)|空域.{0,6}分为.*[4四]类/,
    ],
    currentRule: {
      zh: '国家空域分为七类；对无人机只分管制空域和适飞空域（《条例》第 19 条）。',
      en: 'there are seven classes, and for drones airspace is either controlled or flyable (Regulation art. 19).',
    },
  },
  {
    id: 'data-retention',
    patterns: [/飞行(数据|记录)|无人机云|运行数据/, /保存|保留|留存/, /(?<!\d)[3三]个月/],
    currentRule: {
      zh: 'CCAR-92.617 未给运行人规定期限；服务提供方须保存 12 个月（CCAR-92.547）。',
      en: 'CCAR-92.617 sets no period for operators, and service providers keep data for 12 months (CCAR-92.547).',
    },
  },
  {
    id: 'aviation-law-date',
    patterns: [/航空法|民航法/, /1996/],
    exception: /2026|最初|首次/,
    currentRule: {
      zh: '1996 年 3 月 1 日是原法的施行日期；修订后的《民用航空法》自 2026 年 7 月 1 日起施行（第 262 条）。',
      en: '1 March 1996 is the date of the original. The revised Civil Aviation Law runs from 1 July 2026 (art. 262).',
    },
  },
  {
    id: 'radio-bands',
    patterns: [/840\.5\D{1,5}845|1430\D{1,5}1446|2408\D{1,5}2440/],
    currentRule: {
      zh: '可用频段为 1430–1444、2400–2476 和 5725–5829 MHz（《民用无人驾驶航空器无线电管理暂行办法》）。',
      en: 'the bands are 1430–1444, 2400–2476 and 5725–5829 MHz (interim radio rules for civil drones).',
    },
  },
];
