import { RulesFeedScreen } from '../components/rulesFeed/RulesFeedScreen.js';

export default function RulesFeedRoute() {
  return <RulesFeedScreen />;
}
