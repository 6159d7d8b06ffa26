import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, Screen, useScreenSize } from '../../common/ui';
import { CategoryField } from '../components/editor/CategoryField';
import { EffortFields } from '../components/editor/EffortFields';
import { NameField } from '../components/editor/NameField';
import { DiscardSheet } from '../components/general/DiscardSheet';
import { StackHeader } from '../components/general/headers';
import { useMissionEditor } from '../hooks/useMissionEditor';
import type { ScreenProps } from '../routes';

export function MissionEditorScreen({ route }: ScreenProps<'MissionEditor'>): ReactElement {
  const { t } = useTranslation();
  const { mission } = route.params;
  const { control, save, deletion, discard } = useMissionEditor(mission);
  // Above the keyboard, a short screen has room for Save only.
  const { isShort } = useScreenSize();
  const deleteButton = mission && (
    <Button label={t('missions.editor.delete')} variant="dangerText" onPress={deletion.open} />
  );

  return (
    <Screen
      avoidsKeyboard
      header={
        <StackHeader
          title={t(mission ? 'missions.editor.editTitle' : 'missions.editor.newTitle')}
        />
      }
      footer={
        <>
          <Button label={t('common.save')} onPress={() => save.run()} />
          {!isShort && deleteButton}
        </>
      }
    >
      <NameField control={control} />
      <CategoryField control={control} />
      <EffortFields control={control} />
      {isShort && deleteButton}
      <ConfirmationSheet
        {...deletion.sheetProps}
        icon="trash-can-outline"
        title={t('missions.editor.deleteTitle')}
        message={t('missions.editor.deleteMessage')}
        confirmLabel={t('missions.editor.deleteConfirm')}
        cancelLabel={t('missions.editor.deleteCancel')}
      />
      <DiscardSheet confirmation={discard} />
    </Screen>
  );
}
