import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPEC_NAMES} from 'domain/bag/limits';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Text} from 'components/Text';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/navigation/routes';
import {StringJobFields} from 'scenes/restring/StringJobFields';
import {UnitSwitch} from 'scenes/restring/StringJobFields/UnitSwitch';
import {spacing} from 'theme';
import {FormTextField} from './FormTextField';
import {KeyboardAvoidingArea} from './KeyboardAvoidingArea';
import {styles} from './styles';
import {useFrameFormViewModel} from './useFrameFormViewModel';

interface SectionTitleProps {
  title: string;
  control?: ReactElement;
}

function SectionTitle({title, control}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.sectionTitle}>
      <View style={styles.sectionTexts}>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {translate('bag.frameForm.optional')}
        </Text>
      </View>
      {control}
    </View>
  );
}

export function FrameFormScene({route}: SceneProps<'FrameForm'>): ReactElement {
  const {form, isNew, isSaved, today, save, goBack} = useFrameFormViewModel(
    route.params?.frameId,
  );
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <Screen>
      <ScreenHeader
        title={translate(isNew ? 'bag.addFrame' : 'bag.frame.edit')}
        onBack={goBack}
      />
      <FormProvider {...form}>
        <KeyboardAvoidingArea>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.fields]}>
            <FormTextField
              name="name"
              nextName="model"
              label={translate('bag.frameForm.name')}
              placeholder={translate('bag.frameForm.namePlaceholder')}
            />
            <FormTextField
              name="model"
              label={translate('bag.frameForm.model')}
              placeholder={translate('bag.frameForm.optional')}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
            />
            <Text variant="caption" color="textSecondary" style={styles.hint}>
              {translate('bag.frameForm.modelHint')}
            </Text>
            {isNew && (
              <>
                <SectionTitle
                  title={translate('bag.frameForm.currentStrings')}
                  control={<UnitSwitch />}
                />
                <StringJobFields latestDay={today} />
              </>
            )}
            <SectionTitle title={translate('bag.frameForm.specs')} />
            <View style={styles.specs}>
              {SPEC_NAMES.map(name => (
                <FormTextField
                  key={name}
                  name={name}
                  label={translate(`bag.spec.${name}.label`)}
                  inputMode="decimal"
                  returnKeyType="done"
                  trailing={
                    <Text
                      variant="caption"
                      color="textSecondary"
                      style={styles.unit}>
                      {translate(`bag.spec.${name}.unit`)}
                    </Text>
                  }
                  style={styles.spec}
                />
              ))}
            </View>
            <FormTextField
              name="notes"
              label={translate('bag.frame.notes')}
              placeholder={translate('bag.frameForm.notesPlaceholder')}
              multiline
            />
          </ScrollView>
          <View style={[styles.column, styles.footer, {paddingBottom}]}>
            <Button
              label={translate('bag.frameForm.save')}
              disabled={isSaved}
              onPress={save}
            />
          </View>
        </KeyboardAvoidingArea>
      </FormProvider>
    </Screen>
  );
}
