from typing import Annotated

from fastapi import Path

from flagside.schemas import Identifier

BeachIdPath = Annotated[Identifier, Path(alias="beachId")]
