export interface Credit {
  title: string;
  detail: string;
}

export const CREDITS_BY_SECTION: Record<string, Credit[]> = {
  Data: [
    {
      title: 'Map: Natural Earth',
      detail: 'Land, lakes, rivers and borders. Public domain. naturalearthdata.com',
    },
    {
      title: 'Towns: GeoNames',
      detail:
        'A selection, with rounded coordinates. From geonames.org, under creativecommons.org/licenses/by/4.0',
    },
    {
      title: 'True north: World Magnetic Model 2025',
      detail: 'NOAA and the British Geological Survey. Public domain.',
    },
  ],
  'Fonts and icons': [
    { title: 'Barlow', detail: '© 2017 The Barlow Project Authors. SIL Open Font License 1.1.' },
    { title: 'Zilla Slab', detail: '© 2017 The Mozilla Foundation. SIL Open Font License 1.1.' },
    {
      title: 'Lucide',
      detail: '© Lucide Icons and Contributors, ISC License. Parts © Cole Bemis (Feather), MIT License.',
    },
  ],
};
