import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ListRow, Sheet, Text } from '../../../common/ui';
import { useSetDailyEarnCap } from '../../hooks/settings';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSnapshot } from '../../hooks/useSnapshot';
import { DAILY_EARN_CAP_RANGE } from '../../lib/limits';
import { createIntegerSchema, parseWholeNumber } from '../../lib/missionSchema';
import { NumberStepper } from '../general/NumberStepper';

const CAP_STEP_MINUTES = 10;
const capSchema = createIntegerSchema(DAILY_EARN_CAP_RANGE);

export function DailyCapRow(): ReactElement {
  const { t } = useTranslation();
  const dailyEarnCap = useSnapshot((snapshot) => snapshot.settings.dailyEarnCap);
  const setDailyEarnCap = useSetDailyEarnCap();
  const [text, setText] = useState('');
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const isValid = capSchema.safeParse(parseWholeNumber(text)).success;
  const { open, sheetProps } = useConfirmation(() => setDailyEarnCap.run(parseWholeNumber(text)));

  function openSheet(): void {
    setText(String(dailyEarnCap));
    setHasTriedToSave(false);
    open();
  }

  return (
    <>
      <ListRow
        compact
        icon="timer-sand"
        tone="reset"
        title={t('settings.dailyCap')}
        value={t('common.minutes', { minutes: dailyEarnCap })}
        onPress={openSheet}
      />
      <Sheet
        visible={sheetProps.visible}
        label={t('settings.dailyCap')}
        onClose={sheetProps.onCancel}
        onHidden={sheetProps.onHidden}
        headerGradient="reset"
        header={
          <View className="gap-1.5 pt-5">
            <Text heading preset="stat" color="onGradient">
              {t('settings.dailyCap')}
            </Text>
            <Text color="onGradient">{t('settings.dailyCapMessage')}</Text>
          </View>
        }
      >
        <Card padded={false}>
          <NumberStepper
            title={t('settings.dailyCapField')}
            value={text}
            onChangeText={setText}
            range={DAILY_EARN_CAP_RANGE}
            unit="minutes"
            step={CAP_STEP_MINUTES}
            isInvalid={hasTriedToSave && !isValid}
          />
        </Card>
        <View className="mt-4 gap-2">
          <Button
            label={t('common.save')}
            onPress={() => (isValid ? sheetProps.onConfirm() : setHasTriedToSave(true))}
          />
          <Button label={t('common.cancel')} variant="text" onPress={sheetProps.onCancel} />
        </View>
      </Sheet>
    </>
  );
}
