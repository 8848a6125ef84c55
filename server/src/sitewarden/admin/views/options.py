from http import HTTPStatus

from pydantic import PositiveInt
from sqladmin import BaseView, expose
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.responses import JSONResponse, Response

from sitewarden.admin.pickers import OPTION_PAGE_SIZE, PICKERS
from sitewarden.schemas import QueryModel, SearchText


class OptionQuery(QueryModel):
    term: SearchText = ""
    page: PositiveInt = 1


class OptionsView(BaseView):
    @expose("/options/{picker_name}")
    async def search_options(self, request: Request) -> Response:
        """Takes and returns Select2's Ajax format."""
        picker = PICKERS.get(request.path_params["picker_name"])
        if picker is None:
            raise HTTPException(HTTPStatus.NOT_FOUND)
        query = OptionQuery.model_validate(dict(request.query_params))
        options = await picker.search_options(request, query.term, query.page)
        has_more = len(options) == OPTION_PAGE_SIZE
        return JSONResponse({"results": options, "pagination": {"more": has_more}})
