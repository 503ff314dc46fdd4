import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { foundGoodsSchema, placeKey } from '../../../../domain/counts/stockCount';
import { NumberField } from '../../../components/form/Fields';
import { FormRefusal, SubmitButton } from '../../../components/form/FormParts';
import { namesFor, ReferenceField } from '../../../components/form/ReferenceField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../hooks/useCompany';
import { usePages } from '../../../hooks/useRead';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const GOODS = { type: 'goods' };

/** Goods that are not on the list. `code` is what was scanned or searched for, if anything. */
export function FoundSheet({ count, counter, line, code, onClose }) {
  const format = useFormat();
  const form = useSchemaForm(foundGoodsSchema, { shelfId: line?.shelfId, shelfCode: line?.shelfCode });
  const [picked, setPicked] = useState(null);
  const { items } = usePages(code && '/products', { ...GOODS, q: code });
  const product = picked ?? (code && items?.find((item) => [item.barcode, item.code].includes(code)));
  const { setValue } = form;
  useEffect(() => {
    if (!product) return;
    setValue('productId', product.id);
    setValue('productName', product.name);
  }, [product, setValue]);
  const countedQty = counter.list.line(placeKey(form.watch()))?.countedQty;

  const add = form.submit(async ({ qty, ...place }) => {
    const { barcode, conversions } = product;
    const names = { ...namesFor('productId', product), shelfCode: form.getValues('shelfCode') };
    counter.set({ unknownCode: null });
    await counter.enter({ ...place, ...names, barcode, conversions }, qty);
    onClose();
  });
  const footer = (
    <>
      <FormRefusal />
      <SubmitButton label="Add to the count" onPress={add} />
    </>
  );
  return (
    <FormProvider {...form}>
      <Sheet title="Add found goods" footer={footer} onClose={onClose}>
        <ReferenceField name="productId" label="Product" required filter={GOODS} onPick={setPicked} />
        <ReferenceField name="shelfId" label="Shelf" required filter={{ warehouseId: count.warehouseId }} />
        <NumberField name="qty" label="Quantity" required suffix={product?.baseUnitCode} />
        {countedQty ? (
          <Notice tone="warning">
            {`This shelf is already counted at ${format.qty(countedQty, product.baseUnitCode)}. Enter the new total.`}
          </Notice>
        ) : null}
      </Sheet>
    </FormProvider>
  );
}
