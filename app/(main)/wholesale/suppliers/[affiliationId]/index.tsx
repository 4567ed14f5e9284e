import { useLocalSearchParams } from 'expo-router';
import { OrderFormPage } from '@/components/domain/wholesale/catalog/OrderFormPage';

export default function SupplierCatalogScreen() {
  const { affiliationId } = useLocalSearchParams<{ affiliationId: string }>();
  return <OrderFormPage affiliationId={affiliationId} />;
}
