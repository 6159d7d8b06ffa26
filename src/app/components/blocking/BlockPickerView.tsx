import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectionSummary } from './SelectionSummary';
import { Banner, Button, Screen, Text } from '../../../common/ui';
import { useBlockerCapabilities } from '../../hooks/blockingSetup';
import type { SelectionDraft } from '../../hooks/useSelectionDraft';
import { useSnapshot } from '../../hooks/useSnapshot';
import { findSelectionProblem } from '../../lib/selection';

interface BlockPickerViewProps {
  header: ReactNode;
  draft: SelectionDraft;
  /** Offers "Continue without blocking" while there is nothing valid to save. */
  onSkip?: () => void;
}

export function BlockPickerView({ header, draft, onSkip }: BlockPickerViewProps): ReactElement {
  const { t } = useTranslation();
  const { maxItemsPerKind } = useBlockerCapabilities();
  const isSpending = useSnapshot((snapshot) => snapshot.status === 'spending');
  const { selection, isChanged, hasPickerFailed, pick, save } = draft;
  const problem = findSelectionProblem(selection, maxItemsPerKind);

  const footer = (
    <>
      <Button
        label={t(problem === 'empty' ? 'blocking.chooseApps' : 'blocking.picker.change')}
        variant={problem ? 'primary' : 'tinted'}
        onPress={() => pick.run()}
      />
      <Button
        label={t('common.save')}
        disabled={problem !== null}
        loading={save.isPending}
        onPress={() => save.run()}
      />
      {onSkip && problem && (
        <Button label={t('onboarding.continueWithoutBlocking')} variant="text" onPress={onSkip} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} contentClassName="gap-3 pt-1">
      {hasPickerFailed && (
        <Banner
          tone="danger"
          title={t('blocking.picker.openFailedTitle')}
          message={t('blocking.picker.openFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => pick.run() }}
        />
      )}
      {problem === 'overLimit' && (
        <Banner
          tone="danger"
          title={t('blocking.picker.overLimitTitle')}
          message={t('blocking.picker.overLimitMessage', { limit: maxItemsPerKind })}
        />
      )}
      {isSpending && isChanged && !problem && (
        <Banner tone="info" icon="lock" message={t('blocking.picker.endsSession')} />
      )}
      <SelectionSummary selection={selection} />
      <Text preset="caption" color="muted" className="text-center">
        {t(problem === 'empty' ? 'blocking.picker.emptyHint' : 'blocking.picker.privacy')}
      </Text>
    </Screen>
  );
}
