import { useUser } from '../../store/hooks';
import { NearbyIntroduction } from './NearbyIntroduction';
import { NearbyPilots } from './NearbyPilots';

export default function NearbyScreen() {
  const user = useUser();
  return user ? <NearbyPilots key={user.id} /> : <NearbyIntroduction />;
}
