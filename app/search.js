import { SearchScreen } from '../components/search/SearchScreen.js';

export default function SearchRoute() {
  return <SearchScreen />;
}
