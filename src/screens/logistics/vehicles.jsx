import { VEHICLE_STATUSES, vehicleSchema } from '../../../domain/masters/vehicle';
import { statusLabel } from '../../../domain/words';
import { Card } from '../../components/Card';
import { NumberField, SegmentsField, TextField } from '../../components/form/Fields';
import { Notice } from '../../components/Notice';
import { statusChips } from '../shared/describe';

const SET_BY_HAND = ['available', 'maintenance'].map((value) => ({ value, label: statusLabel(value) }));

export const vehicles = {
  entity: 'vehicles',
  title: 'Fleet',
  icon: 'car-multiple',
  emptyText: 'Add the trucks and vans that carry your shipments and van loads.',
  schema: vehicleSchema,
  blank: () => ({ status: 'available' }),
  chips: statusChips(VEHICLE_STATUSES),
  cardOf: ({ plate, capacityKg, status }, format) => ({
    title: plate,
    subtitle: capacityKg && `Carries ${format.qty(capacityKg, 'kg')}`,
    status,
  }),
  Fields: ({ record }) => (
    <Card title="Details">
      <TextField name="plate" label="Plate" required autoCapitalize="characters" autoCorrect={false} />
      <NumberField name="capacityKg" label="Capacity" suffix="kg" hint="A heavier shipment gets a warning" />
      {record?.status === 'on_trip' ? (
        <Notice icon="truck-fast-outline">On a trip. It is available again once its shipment arrives.</Notice>
      ) : (
        <SegmentsField name="status" label="Status" options={SET_BY_HAND} />
      )}
    </Card>
  ),
};
