/** An iOS widget runs none of the app's code: its buttons open the app. */
export {};
