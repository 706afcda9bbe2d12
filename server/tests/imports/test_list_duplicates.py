async def test_unrostered_neighbours_and_namesakes_are_listed_nearest_first(cli, rows):
    await rows.add_beach("patrolled", name="Duranbah", lat=-33.9)
    await rows.add_session("patrolled")
    await rows.add_beach("namesake", name="Duranbah Beach", lat=-33.97)
    await rows.add_beach("neighbour", lat=-33.901)
    await rows.add_beach("unrelated", lat=-33.92)
    *pair_lines, _total = (await cli.run_command("list-duplicates")).output.splitlines()
    assert [line.split()[:4] for line in pair_lines] == [
        ["111", "m", "patrolled", "neighbour"],
        ["7784", "m", "patrolled", "namesake"],
    ]
