import { reportCrashContract } from '@arzi/domain';
import * as logger from 'firebase-functions/logger';
import { definePublicCallable } from '../core/callable';

/** Logs neither the account nor the IP address. */
export const reportCrash = definePublicCallable(
  reportCrashContract,
  { requestsPerMinute: 20 },
  async (_context, report) => {
    logger.error('App crash report', report);
    return {};
  },
);
