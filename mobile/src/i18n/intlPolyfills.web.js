// Browsers implement every Intl API that the app uses.
