import { useLocalSearchParams } from 'expo-router';
import { CalculatorForm } from '../../components/calculator/CalculatorForm.js';
import { MissingRouteScreen } from '../../components/navigation/MissingRouteScreen.js';
import { FILING_RULES } from '../../lib/calculator/filingRules.js';

export default function FilingRuleRoute() {
  const { ruleId } = useLocalSearchParams();
  const rule = FILING_RULES.find(({ id }) => id === ruleId);
  return rule ? <CalculatorForm key={rule.id} rule={rule} /> : <MissingRouteScreen />;
}
