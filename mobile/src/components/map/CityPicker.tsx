import {
  CITIES,
  type City,
  getProvince,
  listCities,
  type Province,
  PROVINCES,
  searchCities,
} from '@hoverbook/core/geo/regions';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { mapStrings } from '../../i18n/mapStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { createStyles } from '../../theme/ThemeContext';
import { maxFontScale, size, space } from '../../theme/tokens';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../form/SearchField';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const POPULAR_CITIES = '北京 上海 广州 深圳 成都 杭州 重庆 武汉 西安 南京'
  .split(' ')
  .flatMap(name => CITIES.filter(city => city.name.zh === name));

interface OptionProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress(): void;
}

function ProvinceTab({ label, isSelected, onPress }: OptionProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text
        variant="footnote"
        color={isSelected ? 'accent' : 'secondary'}
        bold={isSelected}
        maxFontSizeMultiplier={maxFontScale.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function RegionOption({ label, detail, isSelected, onPress }: OptionProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow
        title={label}
        value={detail === label ? undefined : detail}
        trailing={isSelected && <Icon icon={Check} color="accent" />}
      />
    </Touchable>
  );
}

interface CityPickerProps {
  /** The code of the selected city or province. */
  selectedCode?: string;
  onSelectCity(city: City): void;
  /** Also offers each whole province, and the whole country as undefined. */
  onSelectProvince?(province: Province | undefined): void;
  onClose(): void;
}

/** A sheet that picks a city by province or by search, and closes. */
export function CityPicker(props: CityPickerProps) {
  const { selectedCode, onSelectCity, onSelectProvince, onClose } = props;
  const t = useStrings(mapStrings);
  const language = useLanguage();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [openProvince, setOpenProvince] = useState<Province>();

  const isSearching = query.trim() !== '';
  const browsedCities = openProvince ? listCities(openProvince.code) : POPULAR_CITIES;
  const cities = isSearching ? searchCities(query) : browsedCities;
  const wholeAreaLabel = openProvince
    ? t('wholeProvince', { name: openProvince.name[language] })
    : t('wholeCountry');

  return (
    <Sheet title={t('chooseCity')} onClose={onClose} fullHeight>
      <Column style={styles.search}>
        <SearchField placeholder={t('searchCities')} value={query} onChangeText={setQuery} />
      </Column>
      <Row align="stretch" flex style={styles.columns}>
        {!isSearching && (
          <ScrollView role="tablist" keyboardShouldPersistTaps="handled" style={styles.provinces}>
            {[undefined, ...PROVINCES].map(province => (
              <ProvinceTab
                key={province?.code ?? 'popular'}
                label={province?.name[language] ?? t('popularCities')}
                isSelected={province === openProvince}
                onPress={() => setOpenProvince(province)}
              />
            ))}
          </ScrollView>
        )}
        <ScrollView
          key={openProvince?.code}
          keyboardShouldPersistTaps="handled"
          style={styles.cities}
        >
          {onSelectProvince && !isSearching && cities.length > 1 && (
            <RegionOption
              label={wholeAreaLabel}
              isSelected={selectedCode === openProvince?.code}
              onPress={() => {
                onClose();
                onSelectProvince(openProvince);
              }}
            />
          )}
          {cities.map(city => (
            <RegionOption
              key={city.code}
              label={city.name[language]}
              detail={isSearching ? getProvince(city).name[language] : undefined}
              isSelected={selectedCode === city.code}
              onPress={() => {
                onClose();
                onSelectCity(city);
              }}
            />
          ))}
          {cities.length === 0 && (
            <EmptyState icon={SearchX} title={t('noCityTitle')} message={t('noCityMessage')} />
          )}
        </ScrollView>
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  search: { paddingHorizontal: space.lg, paddingBottom: space.md },
  columns: { borderTopWidth: size.border, borderTopColor: colors.border },
  provinces: { width: '36%', flexGrow: 0, flexShrink: 0 },
  cities: { flex: 1, backgroundColor: colors.card },
  tab: {
    minHeight: size.button,
    justifyContent: 'center',
    paddingLeft: space.lg,
  },
  selectedTab: { backgroundColor: colors.card },
}));
