import { compact } from 'es-toolkit';
import { formatTaxIdentity } from '@persiana/domain/customers/identifiers';
import type { Buyer } from '@persiana/domain/documents/document';
import { VAT_CONDITION_LABELS } from '@persiana/domain/tax/vatCondition';
import { ListRow, RowPanel } from '@/components/ui';

export function BuyerRow({ buyer, onPress }: { buyer: Buyer; onPress?(): void }) {
  const identity = formatTaxIdentity(buyer);
  const details = compact([
    identity,
    identity && VAT_CONDITION_LABELS[buyer.vatCondition],
    buyer.address,
  ]);
  return (
    <RowPanel>
      <ListRow
        icon="person-outline"
        title={buyer.name}
        subtitle={details.join('\n')}
        onPress={onPress}
      />
    </RowPanel>
  );
}
