import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { hasFilingDetails } from '../../lib/cases/filingSteps.js';
import { useToday } from '../../providers/ClockProvider.js';

/** Changes the `status` of a case form from `draft` to `filed` when it gets filing details. */
export function useSetFiledStatus({ control, getValues, setValue }, initialValues) {
  const today = useToday();
  const [filedDate, receiptNumber] = useWatch({ control, name: ['filedDate', 'receiptNumber'] });
  const isNewlyFiled =
    hasFilingDetails({ filedDate, receiptNumber }, today) &&
    !hasFilingDetails(initialValues, today);

  useEffect(() => {
    if (isNewlyFiled && getValues('status') === 'draft') {
      setValue('status', 'filed');
    }
  }, [isNewlyFiled, getValues, setValue]);
}
