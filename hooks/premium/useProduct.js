import { useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesContext.js';

const LOADING_RESULT = { isLoading: true, product: null };

async function fetchProduct({ billing, logger }) {
  try {
    return await billing.getProduct();
  } catch (error) {
    logger.logError(error);
    return null;
  }
}

/** Returns `{ isLoading, product, reloadProduct }`. `product` is null if the store is unavailable. */
export function useProduct() {
  const services = useServices();
  const [result, setResult] = useState(LOADING_RESULT);

  useEffect(() => {
    if (result.isLoading) {
      fetchProduct(services).then((product) => setResult({ isLoading: false, product }));
    }
  }, [result.isLoading, services]);

  return { ...result, reloadProduct: () => setResult(LOADING_RESULT) };
}
