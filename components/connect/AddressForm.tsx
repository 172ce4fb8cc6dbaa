import { Keyboard } from 'react-native';
import { DEFAULT_PORT } from '../../lib/protocol/discovery';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Button } from '../ui/Button';
import { Surface } from '../ui/Surface';
import { useAddressFields } from './useAddressFields';

const EMPTY_ADDRESS = { host: '', port: DEFAULT_PORT };

export function AddressForm() {
  const { session, stores } = useRuntime();
  // Kept in the view store, so that going back from the PIN screen does not lose it.
  const typedAddress = useStoreValue('view', (view) => view.typedAddress);
  const { fields, submitAddress } = useAddressFields(typedAddress ?? EMPTY_ADDRESS, (address) => {
    Keyboard.dismiss();
    stores.view.setState({ typedAddress: address });
    void session.selectAddress(address);
  });
  return (
    <Surface>
      {fields}
      <Button title="Connect" onPress={submitAddress} />
    </Surface>
  );
}
