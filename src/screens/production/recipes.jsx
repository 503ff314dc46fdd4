import { recipeSchema } from '../../../domain/masters/recipe';
import { listed } from '../../../domain/words';
import { Card } from '../../components/Card';
import { NumberField, TextField } from '../../components/form/Fields';
import { LineEditor } from '../../components/form/LineEditor';
import { ADD_GOODS, productSummary, QuantityField } from '../../components/form/LineFields';
import { ReferenceField } from '../../components/form/ReferenceField';
import { useValue } from '../../components/form/scope';

const COMPONENTS_ON_A_CARD = 2;

function RecipeFields() {
  const unit = useValue('productUnit');
  return (
    <>
      <Card title="Details">
        <ReferenceField name="productId" label="Finished product" required filter={ADD_GOODS.filter} />
        <NumberField
          name="outputQty"
          label="Output quantity"
          required
          suffix={unit}
          hint="What the components below make"
        />
        <TextField name="variant" label="Variant" hint="Tells this recipe from others for the same product" />
      </Card>
      <LineEditor
        name="components"
        title="Components"
        noun="component"
        add={ADD_GOODS}
        summaryOf={productSummary}
      >
        <QuantityField />
      </LineEditor>
    </>
  );
}

export const recipes = {
  entity: 'recipes',
  title: 'Recipes',
  icon: 'format-list-numbered',
  emptyText: 'A recipe says which components make a product, and how much of each.',
  schema: recipeSchema,
  blank: () => ({ components: [] }),
  cardOf: (recipe, format) => ({
    title: recipe.name,
    subtitle: `From ${listed(
      recipe.components.map((line) => line.productName),
      COMPONENTS_ON_A_CARD,
    )}`,
    facts: [['Makes', format.qty(recipe.outputQty, recipe.productUnit)]],
  }),
  Fields: RecipeFields,
};
