import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FilterChips} from 'components/FilterChips';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {Text} from 'components/Text';
import {SPORTS} from 'domain/court';
import {translate} from 'i18n';
import type {SceneProps} from 'scenes/navigation/routes';
import {spacing} from 'theme';
import {PatternCard} from './PatternCard';
import {LIST_PADDING_DP, styles} from './styles';
import {
  usePatternsViewModel,
  type PatternListItem,
} from './usePatternsViewModel';

const TARGET_COLUMN_WIDTH_DP = 190;

function isSectionTitle(item: PatternListItem): item is string {
  return typeof item === 'string';
}

export function PatternsScene({
  navigation,
  route,
}: SceneProps<'Patterns'>): ReactElement {
  const {category, setCategory, items, showPreview} = usePatternsViewModel(
    route.params,
  );
  const insets = useSafeAreaInsets();
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = width - insets.left - insets.right - 2 * LIST_PADDING_DP;
  const columnCount = Math.max(
    1,
    Math.round(gridWidth / (TARGET_COLUMN_WIDTH_DP * fontScale)),
  );

  return (
    <Screen>
      <ScreenHeader
        title={translate('patterns.title')}
        onBack={() => navigation.goBack()}
      />
      <View style={styles.filter}>
        <FilterChips
          label={translate('patterns.category')}
          options={[
            ...SPORTS.map(sport => ({
              value: sport,
              label: translate(`common.sport.${sport}`),
            })),
            {value: 'drills', label: translate('patterns.drills')},
          ]}
          value={category}
          onChange={setCategory}
        />
      </View>
      <FlashList
        // Each category starts at the top.
        key={category}
        data={items}
        numColumns={columnCount}
        keyExtractor={item => (isSectionTitle(item) ? item : item.id)}
        getItemType={item => (isSectionTitle(item) ? 'title' : 'pattern')}
        overrideItemLayout={(layout, item) => {
          layout.span = isSectionTitle(item) ? columnCount : 1;
        }}
        renderItem={({item}) =>
          isSectionTitle(item) ? (
            <Text role="heading" variant="heading" style={styles.sectionTitle}>
              {item}
            </Text>
          ) : (
            <PatternCard
              pattern={item}
              columnWidth={gridWidth / columnCount}
              onSelect={showPreview}
            />
          )
        }
        contentContainerStyle={{
          paddingHorizontal: LIST_PADDING_DP,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      />
    </Screen>
  );
}
