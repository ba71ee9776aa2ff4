import Heart from 'lucide-react-native/icons/heart';
import { EmptyState } from '../../components/EmptyState';
import { MemberGate } from '../../components/MemberGate';
import { PagedList } from '../../components/PagedList';
import { catalogStrings } from '../../i18n/catalogStrings';
import { useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useFavourites } from '../../store/catalog/catalogQueries';
import { ScreenWithTray } from './compare/ScreenWithTray';
import { ModelCard } from './ModelCard';

export default function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>) {
  const t = useStrings(catalogStrings);
  const query = useFavourites();
  return (
    <MemberGate title={t('favourites')}>
      {() => (
        <ScreenWithTray title={t('favourites')}>
          <PagedList
            query={query}
            getKey={model => model.id}
            renderItem={model => <ModelCard model={model} />}
            empty={
              <EmptyState
                icon={Heart}
                tone="red"
                title={t('noFavouritesTitle')}
                message={t('noFavouritesMessage')}
                action={{
                  label: t('browseModels'),
                  onPress: () => navigation.navigate('ModelList'),
                }}
              />
            }
          />
        </ScreenWithTray>
      )}
    </MemberGate>
  );
}
