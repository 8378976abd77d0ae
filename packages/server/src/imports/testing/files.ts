// Invented rows, in the layouts that haulers bring.
import iconv from 'iconv-lite';

export const lines = (...rows: string[]) => Buffer.from(`${rows.join('\r\n')}\r\n`);

export const ONLINE_CUSTOMERS = lines(
  '\uFEFFSample Hauling LLC,,,,,,,',
  'Customer Contact List,,,,,,,',
  ',,,,,,,',
  'Name,Street Address,City,State,Zip,Phone,Email,Open Balance',
  'Acme Roofing,120 Quarry Rd,Springfield,IL,62701,217-555-0101,ap@acme.test,$450.00',
  'Peña Builders,8 Mill St,Springfield,IL,62702,217-555-0102,office@pena.test,"$1,250.50"',
  "O'Hara & Sons,41 Elm Ave,Holyoke,MA,01040,217-555-0103,,($50.00)",
  'TOTAL,,,,,,,"$1,650.50"',
);

export const DESKTOP_CUSTOMERS = iconv.encode(
  lines(
    ',Active Status,Customer,Balance,Balance Total,Main Email,Bill to 1,Bill to 2,Bill to 3,Ship to 1,Ship to 2,Ship to 3,Terms',
    ',Active,Acme Roofing,150.00,450.00,ap@acme.test; boss@acme.test,Acme Roofing,120 Quarry Rd,"Springfield, IL 62701",,,,Net 30',
    ',Active,Acme Roofing:Oak School,300.00,300.00,,,,,Oak School,5 Oak St,"Springfield, IL 62703",Net 30',
    ',Active,Peña Builders,"1,250.50","1,250.50",office@pena.test,Peña Builders,8 Mill St,"Springfield, IL 62702",,,,Net 15',
    `,Active,O'Hara & Sons,-50.00,-50.00,,O'Hara & Sons,41 Elm Ave,"Holyoke, MA 01040",,,,Due on receipt`,
  ).toString(),
  'windows-1252',
);

export const CONTAINERS = lines(
  'Box #,Size,Status,Customer,Site address,Drop date',
  '0017,20 yd,Out,Acme Roofing,"5 Oak St, Springfield",3/14/2026',
  '0018,30,Yard,,,',
  'R-204,20YD,shop,,,',
);

export const PRICES = lines(
  'Service,Size,Price,Included tons,Overage,Included days,Daily rent',
  'Drop off,20,$400,0,0,7,15',
  'Final,20,$300,2,60,,',
);
