async def test_pooled_connection_sends_keepalive_probes(session):
    connection = await (await session.connection()).get_raw_connection()

    assert connection.driver_connection.info.get_parameters()["keepalives_idle"] == "10"
