import { useState } from 'react';

import type { LibraryFood } from '../../hooks/queries/foods';
import { FoodBrowser } from './foods/FoodBrowser';
import { FoodDetailSheet } from './foods/FoodDetailSheet';

export function FoodLibrary() {
  const [food, setFood] = useState<LibraryFood | null>(null);

  return (
    <>
      <FoodBrowser onPress={setFood} />
      <FoodDetailSheet food={food} onChange={setFood} />
    </>
  );
}
