/** Saves the rules being edited under a name, or loads those of a saved segment. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { campaignsApi, type SavedSegment, type SegmentRules } from '@persiana/contracts/campaigns';
import { FormSheet, TextField } from '@/components/forms';
import {
  IconAction,
  ListRow,
  MessageView,
  PillButton,
  QueryView,
  Row,
  RowPanel,
  Sheet,
} from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSendCommand } from '@/hooks/useSendCommand';
import { requestConfirmation, showToast } from '@/stores/useFeedbackStore';
import { describeRules } from './describeRules';

interface SavedSegmentActionsProps {
  rules: Partial<SegmentRules>;
  onPick(rules: SegmentRules): void;
}

type SegmentSheetProps<Key extends keyof SavedSegmentActionsProps> = Pick<
  SavedSegmentActionsProps,
  Key
> & { onClose(): void };

function SaveSegmentSheet({ rules, onClose }: SegmentSheetProps<'rules'>) {
  const { t } = useTranslation('campaigns');
  const form = useApiForm(campaignsApi.saveSegment, {
    defaultValues: { rules },
    onSuccess() {
      showToast(t('saved.done'));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('saved.save')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('saved.name')}
        hint={t('saved.nameHint')}
        submitsOnEnter
      />
    </FormSheet>
  );
}

function SegmentListSheet({ onPick, onClose }: SegmentSheetProps<'onPick'>) {
  const { t } = useTranslation('campaigns');
  const query = useApiQuery(campaignsApi.listSegments, {});
  const sendDeletion = useSendCommand(campaignsApi.deleteSegment);
  const deleteSegment = useAction(async ({ id, name }: SavedSegment) => {
    const isConfirmed = await requestConfirmation({
      title: t('saved.deleteTitle', { name }),
      message: t('saved.deleteBody'),
      confirmLabel: t('deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await sendDeletion({ segmentId: id });
  });

  function pickSegment({ rules }: SavedSegment): void {
    onPick(rules);
    onClose();
  }

  return (
    <Sheet title={t('saved.title')} onClose={onClose}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <MessageView
              icon="bookmark-outline"
              title={t('saved.empty')}
              body={t('saved.emptyBody')}
            />
          ) : (
            <RowPanel>
              {items.map((segment) => (
                <ListRow
                  key={segment.id}
                  title={segment.name}
                  subtitle={describeRules(segment.rules)}
                  onPress={() => pickSegment(segment)}
                  trailing={
                    <IconAction
                      variant="plain"
                      icon="trash-outline"
                      color="bad"
                      label={t('saved.delete', { name: segment.name })}
                      onPress={() => deleteSegment.run(segment)}
                    />
                  }
                />
              ))}
            </RowPanel>
          )
        }
      </QueryView>
    </Sheet>
  );
}

export function SavedSegmentActions({ rules, onPick }: SavedSegmentActionsProps) {
  const { t } = useTranslation('campaigns');
  const [sheet, setSheet] = useState<'list' | 'save' | null>(null);
  const closeSheet = () => setSheet(null);
  return (
    <>
      <Divider />
      <Row wrap justify="space-between">
        <PillButton
          variant="text"
          icon="bookmarks-outline"
          label={t('saved.title')}
          onPress={() => setSheet('list')}
        />
        <IconAction icon="save-outline" label={t('saved.save')} onPress={() => setSheet('save')} />
      </Row>
      {sheet === 'list' && <SegmentListSheet onPick={onPick} onClose={closeSheet} />}
      {sheet === 'save' && <SaveSegmentSheet rules={rules} onClose={closeSheet} />}
    </>
  );
}
