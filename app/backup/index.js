import { BackupScreen } from '../../components/backup/BackupScreen.js';

export default function BackupRoute() {
  return <BackupScreen />;
}
