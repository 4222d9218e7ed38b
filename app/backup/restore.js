import { RestoreScreen } from '../../components/backup/RestoreScreen.js';
import { useGoBack } from '../../hooks/useGoBack.js';

export default function RestoreRoute() {
  return <RestoreScreen onClose={useGoBack()} />;
}
