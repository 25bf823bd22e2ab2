import en from './en.json';
import hi from './hi.json';
import mr from './mr.json';
import ta from './ta.json';

export const payments = { en, hi, mr, ta };
