import type { Language } from '@arzi/domain';
import en from './en.json';
import hi from './hi.json';
import mr from './mr.json';
import ta from './ta.json';

export type ReportTexts = typeof en;

export const REPORT_TEXTS: Record<Language, ReportTexts> = { en, hi, mr, ta };
