import { convertRupeesToPaise, formatPaise } from '@arzi/domain';
import { useWorkspace } from '../app/contexts';
import { FactList } from '../components/FactList';
import { formatCount } from '../components/format';
import { useEditor } from './editorContext';
import { describeActor } from './options';

export function DefinitionSummary() {
  const { tenant } = useWorkspace();
  const { fields, rules, steps, fee, slaDays } = useEditor().content.value;
  const hasFeeRule = rules.some(({ effect }) => effect === 'fee');
  return (
    <FactList
      facts={{
        Form: `${formatCount(fields.length, 'field')}, ${formatCount(rules.length, 'rule')}`,
        Fee: `${formatPaise(convertRupeesToPaise(fee))}${hasFeeRule ? ', changed by rules' : ''}`,
        Steps:
          steps.map(step => describeActor(step, tenant)).join(' › ') ||
          'Approved at once',
        'Decided within': formatCount(slaDays, 'day'),
      }}
    />
  );
}
