/** Ids in the stand-in dataset. */
export const TOWNS = {
  hongKong: "town:1819729",
  honolulu: "town:5856195",
  kyoto: "town:1857910",
  lisbon: "town:2267057",
  macau: "town:1821274",
  niagaraInCanada: "town:6087892",
  niagaraInTheUs: "town:5128723",
  osaka: "town:1853909",
  oslo: "town:3143244",
  paris: "town:2988507",
  porto: "town:2735943",
  tokyo: "town:1850147",
};

/** Gives the member 10,000 posts at 2,000 made-up towns, spread over Europe and Asia. */
export async function travelFarAndWide(server, member) {
  await server.sql(`
    insert into places (id, source_id, kind, name, country_code, lat, lng, geohash)
    select 'town:far' || n, 'far' || n, 'town', initcap(left(md5(n::text), 10)),
      (array['FR', 'DE', 'IT', 'TR', 'IN', 'CN'])[n % 6 + 1],
      20 + abs(hashint4(n)) % 40000 / 1000.0, abs(hashint4(n + 5000)) % 120000 / 1000.0, 'zzzzzzz'
    from generate_series(0, 1999) n`);
  await server.sql(
    `insert into posts (id, author_id, caption, place_id, visibility, status)
     select gen_random_uuid(), $1, '', 'town:far' || case when n < 2000 then n else n % 900 end,
       'public', 'published'
     from generate_series(0, 9999) n`,
    member.id,
  );
}
