import { useLocalSearchParams } from 'expo-router';
import { StudyList } from '../../../components/civics/StudyList.js';

export default function StudyRoute() {
  const { category } = useLocalSearchParams();
  return <StudyList initialCategory={category} />;
}
