import { PurchaseScreen } from '../components/premium/PurchaseScreen.js';

export default function PurchaseRoute() {
  return <PurchaseScreen />;
}
