/**
 * The plans that a build of the app sells. An entry point may leave this service out: no feature depends on it.
 *
 * - `products()` resolves with `[{ id, name, description, priceCents, currency, period }]`, in the app's language.
 *   `period` is 'month' or 'year'.
 * - `purchase(id)` resolves once that product is bought, and rejects with an Error whose message is for people.
 * - `status()` resolves with `{ productId }`, which is null before any purchase.
 */
export const BILLING_METHODS = ['products', 'purchase', 'status'];
