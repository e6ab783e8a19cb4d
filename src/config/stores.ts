export const MAX_CART_ITEM_COUNT = 50;
export const MAX_QUANTITY = 99;
export const MAX_DISCOUNT_PERCENT = 50;
export const MAX_PRODUCT_PHOTO_COUNT = 6;
export const SEARCH_DELAY_MS = 200;

/** At or below this stock, buyers see how many units are left. */
export const LOW_STOCK_COUNT = 5;
