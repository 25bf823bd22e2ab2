import type { Language } from '@arzi/domain';
import en from './en.json';
import hi from './hi.json';
import mr from './mr.json';
import ta from './ta.json';

export const PAGE_TEXTS: Record<Language, typeof en> = { en, hi, mr, ta };
