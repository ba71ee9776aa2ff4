import * as z from 'zod';
import { LICENCE_CATEGORIES } from './categories';

export const categorySchema = z.enum(LICENCE_CATEGORIES);

/** A non-empty set of categories, normalised to the order of LICENCE_CATEGORIES. */
export const categoriesSchema = z
  .array(categorySchema)
  .min(1)
  .max(LICENCE_CATEGORIES.length)
  .overwrite(categories => LICENCE_CATEGORIES.filter(category => categories.includes(category)));
