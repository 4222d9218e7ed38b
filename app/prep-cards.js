import { PrepCaseList } from '../components/prepCards/PrepCaseList.js';

export default function PrepCasesRoute() {
  return <PrepCaseList />;
}
