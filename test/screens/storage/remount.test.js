import { act, render } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices.js';
import { RecordsProvider } from '../../../providers/RecordsProvider.js';
import { ServicesContext } from '../../../providers/ServicesContext.js';

async function mountAndUnmount(services) {
  const { unmount } = render(
    <ServicesContext value={services}>
      <RecordsProvider />
    </ServicesContext>,
  );
  await act(async () => undefined);
  unmount();
}

test('a remount within one process does not open the storage again', async () => {
  const services = createFakeServices();
  const getAllKeys = jest.spyOn(services.keyValueStorage, 'getAllKeys');

  await mountAndUnmount(services);
  await mountAndUnmount(services);

  expect(getAllKeys).toHaveBeenCalledTimes(1);
});
