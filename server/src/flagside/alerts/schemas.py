from flagside.schemas import Schema

SOCKET_MESSAGE_SCHEMAS: tuple[type[Schema], ...] = ()
