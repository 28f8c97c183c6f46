export interface Source {
  /** The official text's file name without its extension. */
  id: string;
  /** The short name shown above a provision, for example «КоАП РФ». */
  name: string;
  officialName: string;
  edition: string | null;
  sourceUrl: string;
  caveat?: string;
}

export interface ProductionCalendar {
  /** Years for which `daysOff` and `workingDays` are complete. */
  years: number[];
  daysOff: string[];
  /** Working days, even on a weekend. */
  workingDays: string[];
  /** `MM-DD` of the holidays that apply in every year. */
  fixedHolidays: string[];
}

export interface RulesetParams {
  discountPercent: number;
  discountDays: number;
  /** Offences before this date fell under different discount rules. */
  discountRulesSince?: string;
  appealDays: number;
  paymentDays: number;
  enforcementYears: number;
  nonPaymentMultiplier: number;
  nonPaymentMinRubles: number;
  nonPaymentArrestDays: number;
  nonPaymentWorkHours: number;
  /** The fine for a camera-recorded offence whose part sets none (article 4.1, part 3.1). */
  cameraDefaultFineRubles: number;
  /** Null turns off the move of a deadline to the next working day. */
  calendar: ProductionCalendar | null;
}

export interface ContentMeta {
  version: string;
  publishedAt: string;
  hasOfficialTexts: boolean;
  rulesetParams: RulesetParams;
  sources: Source[];
  /** What Home shows, so that it loads no other content file. */
  home: {
    guides: { id: string; shortTitle: string; icon: string }[];
    ruleSectionCount: number;
    topicCount: number;
  };
}
