import { OpenItemList } from '../components/checklists/OpenItemList.js';

export default function OpenItemsRoute() {
  return <OpenItemList />;
}
