export const FONT_ASSETS = {
  Inter: {
    'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
    'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
  },
  NotoSansSC: {
    'NotoSansSC-Regular': require('../../assets/fonts/NotoSansSC-Regular.ttf'),
    'NotoSansSC-SemiBold': require('../../assets/fonts/NotoSansSC-SemiBold.ttf'),
  },
  NotoSansTC: {
    'NotoSansTC-Regular': require('../../assets/fonts/NotoSansTC-Regular.ttf'),
    'NotoSansTC-SemiBold': require('../../assets/fonts/NotoSansTC-SemiBold.ttf'),
  },
};

export const CHINESE_TYPEFACES = { 'zh-Hans': 'NotoSansSC', 'zh-Hant': 'NotoSansTC' };
