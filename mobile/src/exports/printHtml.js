import { printAsync } from 'expo-print';

// Only iOS reads `margins`. Android takes them from the style sheet's @page rule.
const IOS_MARGINS_PT = { top: 48, right: 48, bottom: 48, left: 48 };

export async function printHtml(html) {
  try {
    await printAsync({ html, margins: IOS_MARGINS_PT });
  } catch (error) {
    // iOS rejects with this code when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
