import { account } from './account';
import { alerts } from './alerts';
import { apply } from './apply';
import { bulk } from './bulk';
import { catalogue } from './catalogue';
import { common } from './common';
import { documents } from './documents';
import { errors } from './errors';
import { form } from './form';
import { identity } from './identity';
import { operator } from './operator';
import { outbox } from './outbox';
import { payments } from './payments';
import { reports } from './reports';
import { tasks } from './tasks';
import { tracking } from './tracking';
import { verify } from './verify';

export const NAMESPACES = {
  account,
  alerts,
  apply,
  bulk,
  catalogue,
  common,
  documents,
  errors,
  form,
  identity,
  operator,
  outbox,
  payments,
  reports,
  tasks,
  tracking,
  verify,
};
