from fastapi import APIRouter

router = APIRouter(tags=["publishing"])
photo_router = APIRouter(tags=["photos"])
