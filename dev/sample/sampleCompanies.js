export const SAMPLE_TIME_ZONE = 'Europe/Paris';
export const SAMPLE_OFFICE = { lat: 45.76, lng: 4.84 };

/** The first person of each company creates it. The `.example` domains can never receive mail. */
export const SAMPLE_COMPANIES = {
  firm: {
    name: 'Atelier Lumière',
    industry: 'Lighting design',
    people: {
      camille: {
        name: 'Camille Martin',
        email: 'camille@lumiere.example',
        title: 'Office manager',
        role: 'admin',
      },
      helene: {
        name: 'Hélène Dubois',
        email: 'helene@lumiere.example',
        title: 'Head of design',
        role: 'member',
      },
      wei: { name: '陈伟', email: 'wei@lumiere.example', title: 'Sourcing lead', role: 'member' },
      lucas: { name: 'Lucas Bernard', email: 'lucas@lumiere.example', title: 'Designer', role: 'member' },
      amina: { name: 'Amina Diallo', email: 'amina@lumiere.example', title: 'Sales manager', role: 'member' },
      yating: { name: '林雅婷', email: 'yating@lumiere.example', title: 'Accountant', role: 'member' },
      oliver: { name: 'Oliver Hughes', email: 'oliver@lumiere.example', title: 'Installer', role: 'member' },
    },
  },
  provider: {
    name: 'Presqu’île Informatique',
    industry: 'IT services',
    people: {
      sophie: {
        name: 'Sophie Laurent',
        email: 'sophie@presquile.example',
        title: 'Dispatcher',
        role: 'admin',
      },
      karim: {
        name: 'Karim Benali',
        email: 'karim@presquile.example',
        title: 'Field technician',
        role: 'agent',
      },
      mei: { name: 'Mei Zhang', email: 'mei@presquile.example', title: 'Support engineer', role: 'agent' },
    },
  },
};
