import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FieldMessage } from '@/components/ui/field-message';
import { ListGroup } from '@/components/ui/list-group';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/config/theme';
import {
  type ReportTarget,
  useReportForm,
} from '@/hooks/reports/use-report-form';
import type { Schemas } from '@/services/api/types';

const MAX_DETAILS_LENGTH = 500;
const REASONS: Schemas['ReportReason'][] = [
  'spam',
  'scam',
  'harassment',
  'inappropriate',
  'impersonation',
  'other',
];

interface Props {
  target: ReportTarget;
  onClose(): void;
}

/** Mount it to open it. */
export function ReportSheet({ target, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { values, setValues, submit, isPending, error } = useReportForm(
    target,
    onClose,
  );

  const footer = (
    <>
      <FieldMessage error={error} />
      <Button
        label={t('reports.send')}
        disabled={values.reason === undefined}
        loading={isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t(`reports.titles.${target.type}`)}
      description={t('reports.description')}
      footer={footer}
      onClose={onClose}
    >
      <View style={styles.reasons}>
        {REASONS.map((reason) => (
          <Chip
            key={reason}
            label={t(`reports.reasons.${reason}`)}
            selected={reason === values.reason}
            onPress={() => setValues({ reason })}
          />
        ))}
      </View>
      {target.text ? (
        <ListGroup footer={t('reports.includeTextHint')}>
          <SwitchRow
            title={t('reports.includeText')}
            value={values.includesText}
            onValueChange={(includesText) => setValues({ includesText })}
          />
          <Text color="textSecondary" numberOfLines={3} style={styles.quote}>
            {target.text}
          </Text>
        </ListGroup>
      ) : null}
      <TextField
        multiline
        label={t('reports.details')}
        maxLength={MAX_DETAILS_LENGTH}
        value={values.details}
        onChangeText={(details) => setValues({ details })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  quote: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
