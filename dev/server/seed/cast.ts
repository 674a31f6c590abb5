import { naira, type Tier } from '@zagaye/contract';

export const TEST_PIN = '2580';

function login(serial: number, name: string, legalName: string, tier: Tier, openingNaira: number) {
  const digits = String(serial).padStart(2, '0');
  return {
    name,
    legalName: legalName.toUpperCase(),
    tier,
    phone: `+23480355501${digits}`,
    pin: TEST_PIN,
    bvn: `222555001${digits}`,
    nin: `777555001${digits}`,
    dateOfBirth: `1990-04-${digits}`,
    balanceKobo: naira(openingNaira),
  };
}

/** The people of the sample market, with what each has when its history begins. */
export const TEST_LOGINS = {
  amaka: login(1, 'Amaka Obi', 'Amaka N. Obi', 1, 180_000),
  kemi: login(2, 'Kemi Sanni', 'Oluwakemi A. Sanni', 2, 250_000),
  tunde: login(3, 'Tunde Bakare', 'Babatunde Bakare', 2, 400_000),
  chidi: login(4, 'Chidi Eze', 'Chidiebere Eze', 2, 300_000),
  hauwa: login(5, 'Hauwa Bello', 'Hauwa Bello', 2, 300_000),
  bisi: login(6, 'Bisi Adeyemi', 'Olabisi Adeyemi', 2, 300_000),
  emeka: login(7, 'Emeka Nwosu', 'Chukwuemeka Nwosu', 1, 150_000),
  zainab: login(8, 'Zainab Yusuf', 'Zainab Yusuf', 1, 150_000),
  femi: login(9, 'Femi Alabi', 'Olufemi Alabi', 1, 150_000),
  ngozi: login(10, 'Ngozi Okafor', 'Ngozi Okafor', 2, 300_000),
  dayo: login(11, 'Dayo Cole', 'Adedayo Cole', 1, 150_000),
  musa: login(12, 'Musa Garba', 'Musa Garba', 1, 150_000),
  ife: login(13, 'Ife Martins', 'Ifeoluwa Martins', 1, 150_000),
  sade: login(14, 'Sade Lawal', 'Folasade Lawal', 0, 0),
};
