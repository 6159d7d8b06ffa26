import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button, Icon, Text, Touchable } from '../../src/common/ui';
import { OVER_LIMIT_ITEMS, PICKER_ITEMS, type PickerItem } from '../fakeSelection';

const KIND_LABELS = { app: 'App', category: 'Category', webDomain: 'Website' };

interface FakePickerProps {
  initialItems: PickerItem[];
  isAppsOnly: boolean;
  onAnswer: (items: PickerItem[] | null) => void;
}

export function FakePicker({ initialItems, isAppsOnly, onAnswer }: FakePickerProps): ReactElement {
  const [checkedNames, setCheckedNames] = useState(initialItems.map((item) => item.name));
  const items = PICKER_ITEMS.filter((item) => !isAppsOnly || item.kind === 'app');

  return (
    <>
      <ScrollView>
        {items.map(({ name, kind }) => {
          const isChecked = checkedNames.includes(name);
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isChecked}
              onPress={() =>
                setCheckedNames(
                  isChecked
                    ? checkedNames.filter((other) => other !== name)
                    : [...checkedNames, name],
                )
              }
              className="min-h-11 flex-row items-center gap-3 px-2"
            >
              <Icon
                name={isChecked ? 'check-circle' : 'circle-outline'}
                color={isChecked ? 'brand' : 'muted'}
              />
              <Text className="flex-1">{name}</Text>
              <Text preset="caption" color="muted">
                {KIND_LABELS[kind]}
              </Text>
            </Touchable>
          );
        })}
        <Button
          label="Pick 51 apps"
          size="small"
          variant="text"
          onPress={() => onAnswer(OVER_LIMIT_ITEMS)}
        />
      </ScrollView>
      <View className="flex-row gap-2">
        <Button
          label="Cancel"
          size="small"
          variant="tinted"
          className="flex-1"
          onPress={() => onAnswer(null)}
        />
        <Button
          label="Done"
          size="small"
          className="flex-1"
          onPress={() => onAnswer(items.filter((item) => checkedNames.includes(item.name)))}
        />
      </View>
    </>
  );
}
