const ABBREVIATIONS = `
  road rd marg marga raste salai sadaka, street st, saint st, cross crs adda, main mn mukhya, avenue ave, lane ln,
  highway hwy, layout lyt badavane, nagar ngr nagara, block blk, sector sec, phase ph, stage stg,
  extension extn ext, colony clny, circle cir chowk vritta, junction jn jct jnc junc, feet ft foot,
  station stn sta nildana, stand station, terminal terminus, railway rly rail train, international intl,
  hospital hosp hospitals aspatala aspatre, apartment apartments apt apts, building bldg, government govt,
  university univ, college clg kaleju, institute inst, school shale vidyalaya, doctor dr, centre center ctr,
  market mkt marukatte, bazaar bazar, square sq, temple mandir mandira devasthana devalaya kovil,
  mosque masjid, lake kere tank jhila, palace mahal mahala aramane, garden gardens, park udyana,
  hills hill betta, sri shri shree sree, theatre theater cinema, north uttara, south dakshina,
  government sarkari, national rashtriya, police arakshaka, station thana, flyover melsetuve,
  old hale purana purani, new hosa naya nai,
  1 first i, 2 second ii, 3 third iii, 4 fourth iv, 5 fifth, 6 sixth, 7 seventh, 8 eighth, 9 ninth,
  10 tenth, 80 eighty, 100 hundred`;

const RENAMED_TOWNS = `
  bengaluru bangalore blr, mysuru mysore, mangaluru mangalore, tumakuru tumkur, belagavi belgaum,
  hubballi hubli, kalaburagi gulbarga, ballari bellary, vijayapura bijapur, shivamogga shimoga,
  hosapete hospet, chikkamagaluru chikmagalur, kodagu coorg, madikeri mercara, halasuru ulsoor,
  mumbai bombay, chennai madras, kolkata calcutta, pune poona, gurugram gurgaon, prayagraj allahabad,
  varanasi banaras benares, vadodara baroda, kochi cochin, thiruvananthapuram trivandrum,
  kozhikode calicut, thrissur trichur, kollam quilon, alappuzha alleppey, kannur cannanore,
  palakkad palghat, puducherry pondicherry pondy, tiruchirappalli trichy, thoothukudi tuticorin,
  thanjavur tanjore, udhagamandalam ooty, coimbatore kovai, visakhapatnam vizag,
  rajamahendravaram rajahmundry, hyderabad hyd, guwahati gauhati, shimla simla, panaji panjim,
  sambhajinagar aurangabad, narmadapuram hoshangabad`;

/** Each word's other forms. */
export const synonyms = new Map();
for (const group of `${ABBREVIATIONS},${RENAMED_TOWNS}`.split(",")) {
  const words = group.trim().split(" ");
  for (const word of words) {
    synonyms.set(word, [...(synonyms.get(word) ?? []), ...words.filter((other) => other !== word)]);
  }
}

/** Words that a name or an address does as well without. */
export const isFiller = (word) =>
  /^(the|of|and|at|in|on|to|for|near|nr|opp|opposite|behind|beside|next|no|me|\d{6})$/.test(word);
